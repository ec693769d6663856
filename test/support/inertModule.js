// Every export is a function that returns null.
module.exports = new Proxy({}, { get: () => () => null });
