/**
 * Node's own `require`, for the engines. It loads them on first use and outside Jest's sandbox,
 * where each test file would load them again, and the Android preset would give them React
 * Native's globals.
 */
export const requirePackage = process.getBuiltinModule('node:module').createRequire(__filename);
