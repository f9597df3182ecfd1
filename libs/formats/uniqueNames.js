/**
 * Keeps the first use of each name and replaces every repetition by `addNumber(name, number)`,
 * with the lowest number from 2 that gives an unused name. The comparison ignores case.
 */
export function makeNamesUnique(names, addNumber) {
  const keys = names.map((name) => name.toLowerCase());
  const usedKeys = new Set(keys);
  return names.map((name, index) => {
    if (keys.indexOf(keys[index]) === index) return name;
    let number = 2;
    while (usedKeys.has(addNumber(name, number).toLowerCase())) number += 1;
    const uniqueName = addNumber(name, number);
    usedKeys.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}
