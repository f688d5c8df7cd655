const LOCAL = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

/** Says in `note` when a launch day starts by the visitor's own clock. */
export const showLocalTime = (note, day) => {
  const start = new Date(`${day}T00:00:00Z`);
  note.textContent = `In your time, that day starts on ${LOCAL.format(start)}.`;
};
