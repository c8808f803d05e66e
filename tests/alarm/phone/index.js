const { AndroidPhone } = require('./android');
const { IPhone } = require('./iphone');

const SYSTEMS = ['android', 'ios'];

/** A linear congruential generator, scrambled first so that neighbouring seeds differ. */
function seededRandom(seed) {
  let state = Math.imul(seed ^ (seed >>> 7), 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

const createPhone = (os, parts) => new (os === 'android' ? AndroidPhone : IPhone)(parts);

module.exports = { SYSTEMS, createPhone, seededRandom };
