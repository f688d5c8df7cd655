const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 5;

// A transaction must see its own writes, and nobody else may.
const NO_CACHE = {read: (entry, load) => load()};

const commit = async (context, work) => {
  const heldEvents = [];
  const events = {emit: (...event) => heldEvents.push(event)};
  const result = await context.db.transaction(db =>
    work({...context, db, events, cache: NO_CACHE}),
  );
  context.events.emit('committed');
  heldEvents.forEach(event => context.events.emit(...event));
  return result;
};

/**
 * Runs `work` with a context whose queries share one transaction and whose
 * events wait for the commit. Inside another transaction it joins that one.
 * A deadlock runs `work` again, so it must touch nothing but the database.
 */
export const inTransaction = async (context, work) => {
  if (context.db.isTransaction) {
    return work(context);
  }
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await commit(context, work);
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
};
