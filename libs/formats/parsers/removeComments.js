// Addresses are matched first, so that their "//" starts no comment. "/*." is a glob pattern.
const ADDRESS_OR_COMMENT =
  /(:\/\/\S*|url\(\/\/)|\/\*(?!\.)[^]*?(?:\*\/|$)|<!--[^]*?(?:-->|$)|\/\/.*/g;
// "# 1E3A5F" is a color typed with a space, when nothing but a separator follows it.
const SPACED_HEX = /# ([a-f\d]{6})(?= *(?:$|[,;#]))/gim;
// "# note", or a header such as "#Description: note".
const HASH_COMMENT = /(?:^| )#+ .*|^#(?![a-f]+\b)[a-z ]{1,30}: .*/gim;
const SEMICOLON_COMMENT_LINE = /^[ \t]*;.*/gm;
// In a Paint.NET file, which starts with a comment, a semicolon is never a separator.
const SEMICOLON_COMMENT = /;.*/g;
const PAINT_NET_HEADER = /^; ?paint\.net/i;

/** Removes the comments of CSS, JavaScript, XML, Paint.NET lists and shell-style files. */
export function removeComments(text) {
  return text
    .replace(PAINT_NET_HEADER.test(text) ? SEMICOLON_COMMENT : SEMICOLON_COMMENT_LINE, '')
    .replace(ADDRESS_OR_COMMENT, (_, address) => address ?? ' ')
    .replace(SPACED_HEX, '#$1')
    .replace(HASH_COMMENT, '');
}
