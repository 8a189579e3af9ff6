import { getPhase, getSeasonProgress, PHASES, suggestNextStage } from './stages';

test('the scale has the 37 grapevine stages up to harvest', () => {
  expect(PHASES.flatMap((phase) => phase.stages)).toHaveLength(37);
});

test('a code that the scale skips belongs to the phase before it', () => {
  expect(getPhase(33).id).toBe('leaf');
});

test('the season is complete at BBCH 89', () => {
  expect(getSeasonProgress(89)).toBe(1);
});

test.each([
  { recorded: [], expected: 9 },
  { recorded: [79], expected: 81 },
  { recorded: [8], expected: 9 },
  { recorded: [19, 55], expected: 57 },
  { recorded: [89], expected: 89 },
])('after $recorded the suggested stage is $expected', ({ recorded, expected }) => {
  expect(suggestNextStage(recorded.map((bbch) => ({ bbch })))).toBe(expected);
});
