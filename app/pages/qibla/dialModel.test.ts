// The dial's turning, its one tap on facing the qibla, and the hand that overrules the sensor.
import { expect, test, vi } from 'vitest';

import { createDial } from './dialModel';

function dialWith(declination = 0) {
  const onFacing = vi.fn();
  const dial = createDial({ bearing: 119, declination, onFacing });
  const sense = (magneticHeading: number) => {
    dial.sense({ magneticHeading, reliable: true });
    return dial.get();
  };
  return { dial, sense, onFacing };
}

test('it crosses north the short way, in both directions', () => {
  const { sense } = dialWith();
  expect([10, 350, 340, 5].map((heading) => sense(heading).heading)).toEqual([10, -10, -20, 5]);
});

test('it aims by true north', () => {
  const { sense } = dialWith(15);
  expect([119, 104, 80].map((heading) => sense(heading).aim)).toEqual(['left', 'facing', 'right']);
});

test('a shaking hand gives one tap, and turning away and back gives another', () => {
  const { sense, onFacing } = dialWith();
  [90, 116, 113, 117, 125, 120].forEach(sense);
  expect(onFacing).toHaveBeenCalledTimes(1);
  [150, 119].forEach(sense);
  expect(onFacing).toHaveBeenCalledTimes(2);
});

test('by hand it ignores the sensor, and goes back to the newest reading', () => {
  const { dial, sense } = dialWith();
  sense(30);
  dial.turnByHand(10);
  expect(sense(70)).toMatchObject({ byHand: true, heading: 20 });
  dial.followSensor();
  expect(dial.get()).toMatchObject({ byHand: false, heading: 70 });
});

test('with no sensor it claims no heading until it is turned', () => {
  const { dial } = dialWith();
  dial.sense(null);
  expect(dial.get()).toEqual({ sensor: 'none', byHand: false, heading: null, aim: null });
  dial.turnByHand(-119);
  expect(dial.get()).toMatchObject({ heading: 119, aim: 'facing' });
});
