import { MAX_COLOR_COUNT } from '../../constants/palette';
import { truncateName } from './names';

/** Splits into the fewest parts of nearly equal size, so that 11 colors give 6 and 5, not 10 and 1. */
function splitColors(colors) {
  const partCount = Math.ceil(colors.length / MAX_COLOR_COUNT);
  const getBoundary = (index) => Math.ceil((index * colors.length) / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    colors.slice(getBoundary(index), getBoundary(index + 1))
  );
}

/** Some files give every color a group of its own. Those colors become one group, at the end. */
function mergeSingleColorGroups(groups) {
  const isSingle = (group) => group.colors.length === 1;
  const singleGroups = groups.filter(isSingle);
  if (singleGroups.length < 2) return groups;
  const colors = singleGroups.map(({ name, colors: [color] }) => ({
    ...color,
    name: color.name ?? name
  }));
  return [...groups.filter((group) => !isSingle(group)), { name: null, colors }];
}

/**
 * Turns parsed groups into drafts of at most MAX_COLOR_COUNT colors. Groups without a name take
 * `defaultName`, and drafts that would share a name are numbered. At most one draft has a single
 * color.
 */
export function createImportDrafts(groups, defaultName) {
  const parts = mergeSingleColorGroups(groups).flatMap((group) =>
    splitColors(group.colors).map((colors) => ({ name: group.name ?? defaultName, colors }))
  );
  const countsByName = new Map();
  const partNumbers = parts.map(({ name }) => {
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
    return countsByName.get(name);
  });

  return parts.map(({ name, colors }, index) => ({
    name: truncateName(name, countsByName.get(name) > 1 ? ` ${partNumbers[index]}` : ''),
    colors: colors.map((color) => ({ hex: color.hex, name: color.name })),
    kind: 'manual',
    isApproximate: colors.some((color) => color.isApproximate)
  }));
}

/** Returns `fileName` without its extension, as a palette name. The result can be empty. */
export function getFileTitle(fileName = '') {
  return truncateName(fileName.replace(/\.[^.]*$/, ''));
}
