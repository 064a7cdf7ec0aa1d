const ITEM = /^\s*([•*-]|\d+\.) +(.*)$/;
const BARE_WORDS = /^[^:：.。?？!！,，]{1,30}$/;

/**
 * Plain text as blocks of rows `{text, marker?, isHeading?}`, to be set in type.
 * A heading is a few bare words that open a block of several rows.
 */
export const outlineOf = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(block =>
      block.split('\n').map((row, at, rows) => {
        const item = ITEM.exec(row);
        return item
          ? { marker: item[1].replace(/[*-]/, '•'), text: item[2] }
          : {
              text: row,
              isHeading: at === 0 && rows.length > 1 && BARE_WORDS.test(row),
            };
      }),
    );
