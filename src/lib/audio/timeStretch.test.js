import fc from 'fast-check';
import { MAX_SPEED, MIN_SPEED } from '../../constants/music';
import { quantizeRate } from './timeStretch';

const speedArbitrary = fc.double({ min: MIN_SPEED, max: MAX_SPEED, noNaN: true });

it('returns a rate at which the native source reads a whole number of frames', () => {
  fc.assert(fc.property(speedArbitrary, (speed) => Number.isInteger(quantizeRate(speed) * 128)));
});

it('changes the speed by less than half a percentage point', () => {
  fc.assert(fc.property(speedArbitrary, (speed) => Math.abs(quantizeRate(speed) - speed) < 0.005));
});
