// Replaces each CSS import. Only Metro compiles stylesheets, so `className` has no effect in Jest.
module.exports = {};
