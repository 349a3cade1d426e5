const path = require('node:path');
const {projects} = require('../../jest.config');

const WRITERS = {server: 'writeDatabase.ts', screens: 'writePhone.ts'};

/** For `npm run fixtures`: runs each writer in the project whose set-up it needs. */
module.exports = {
  silent: true,
  testTimeout: 300_000,
  projects: projects
    .filter(({displayName}) => displayName in WRITERS)
    .map(project => ({
      ...project,
      rootDir: path.join(__dirname, '../..'),
      testMatch: [`<rootDir>/test/releases/${WRITERS[project.displayName]}`],
    })),
};
