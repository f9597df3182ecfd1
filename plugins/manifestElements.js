/** Adds `element` to `parent`, replacing the `tagName` child that has the same android:name. */
function setManifestElement(parent, tagName, element) {
  const name = element.$['android:name'];
  const otherElements = (parent[tagName] ?? []).filter(({ $ }) => $['android:name'] !== name);
  parent[tagName] = [...otherElements, element];
}

module.exports = { setManifestElement };
