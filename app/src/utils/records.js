const isObject = value => typeof value === 'object' && value !== null;

/** Calls `visit` with every object inside a reply, however deep. */
export const forEachRecord = (value, visit) => {
  if (isObject(value)) {
    visit(value);
    Object.values(value).forEach(inner => forEachRecord(inner, visit));
  }
};

/**
 * A reply with `change(record)` merged into each object that has this id.
 * Whatever holds no such object keeps its identity.
 */
export const patchRecords = (value, id, change) => {
  if (!isObject(value)) {
    return value;
  }
  let patched = value;
  for (const [key, inner] of Object.entries(value)) {
    const next = patchRecords(inner, id, change);
    if (next !== inner) {
      patched = Array.isArray(patched) ? [...patched] : {...patched};
      patched[key] = next;
    }
  }
  return value.id === id ? {...patched, ...change(patched)} : patched;
};
