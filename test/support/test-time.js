// CommonJS, because jest.config.js requires it.
module.exports = {
  /** Every test's clock starts here, a few days after the factories' timestamps. */
  START_TIME: new Date('2027-01-08T12:00:00-05:00'),
  /** Reports show local dates. This zone has a daylight-saving change and differs from UTC. */
  TIME_ZONE: 'America/New_York',
};
