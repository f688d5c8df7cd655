.quote {
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--canvas);
}
.quote blockquote {
  margin-top: 4px;
}
.case {
  gap: 16px;
}
.case header,
.subject {
  padding-block: 0;
}
.case .columns {
  row-gap: 16px;
}
.case > form {
  padding-top: 16px;
  border-top: 1px solid var(--line);
}
.subject {
  --size: 56px;
}
.subject .chip {
  background: var(--card);
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}
th,
td {
  padding: 10px 12px 10px 0;
  text-align: left;
}
th:last-child,
td:last-child {
  padding-right: 0;
  text-align: right;
}
tbody tr {
  border-top: 1px solid var(--line);
}
td:first-child {
  overflow-wrap: anywhere;
}
@media (width < 56rem) {
  .first-when-narrow {
    order: -1;
  }
}
