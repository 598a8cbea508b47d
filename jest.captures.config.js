const { createNodeProject, createPhoneProject } = require('./jest.projects');

module.exports = {
  testTimeout: 180_000,
  projects: [createNodeProject('test/captures'), createPhoneProject('ios', 'test/captures')],
};
