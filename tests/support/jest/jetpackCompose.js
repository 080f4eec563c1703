// expo-router imports these native views for Stack.Toolbar, which Sheaf does not use. jest-expo
// searches the call stack's files for a mock of each view, which takes 3 s in every test file.
module.exports = {};
