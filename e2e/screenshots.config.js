const base = require('../playwright.config');

const project = (locale, width, height) => ({
    name: `${locale.slice(0, 2)}-${width}`,
    metadata: { saveScreenshots: true },
    use: { locale, viewport: { width, height } }
});

module.exports = {
    ...base,
    testMatch: 'Screens-test.js',
    projects: [
        project('en-GB', 390, 844),
        project('en-US', 320, 568),
        project('fr-FR', 390, 844),
        project('fr-FR', 320, 568)
    ]
};
