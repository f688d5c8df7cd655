/** Lets a lower layer announce something without knowing who listens. */
export const createSignal = () => {
  const listeners = new Set();
  return {
    emit: (...values) => listeners.forEach(listener => listener(...values)),
    listen: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
