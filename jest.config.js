const { createNodeProject, createPhoneProject } = require('./jest.projects');

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('test/unit'),
    createPhoneProject('ios', 'test/app'),
    createPhoneProject('android', 'test/app'),
  ],
};
