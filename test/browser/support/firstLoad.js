/** The bytes of `script` and `fonts` that a page fetched before it asked for its board. */
export const readFirstLoad = page =>
  page.evaluate(() => {
    const entries = performance.getEntriesByType('resource');
    const board = entries.find(({name}) => name.includes('/api/days/'));
    const sizeOf = ending =>
      entries
        .filter(
          ({name, startTime}) =>
            name.endsWith(ending) && startTime < board.startTime,
        )
        .reduce((sum, {encodedBodySize}) => sum + encodedBodySize, 0);
    return {script: sizeOf('.js'), fonts: sizeOf('.woff2')};
  });
