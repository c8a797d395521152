const loadConfig = require('tailwindcss/loadConfig');

// Tailwind reads its config from the directory of the running Expo project.
module.exports = loadConfig(require.resolve('../../tailwind.config.ts'));
