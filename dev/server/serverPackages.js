import { createRequire } from 'node:module';

// These packages are installed in server/node_modules, where a bare import here does not look.
const requireFromServer = createRequire(new URL('../../server/package.json', import.meta.url));

export const cors = requireFromServer('cors');
export const express = requireFromServer('express');
