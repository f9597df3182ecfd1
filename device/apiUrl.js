/** The sync server's base URL, inlined at build time. Null turns sync off, and the Guide says so. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL || null;
