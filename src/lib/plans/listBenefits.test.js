import { listBenefits } from './listBenefits';

it('includes the caps and only the features of the plan', () => {
  const labels = listBenefits('pro')
    .filter(({ isIncluded }) => isIncluded)
    .map(({ label }) => label);
  expect(labels).toEqual(['250 songs', 'Unlimited setlists', 'Cloud drive sync']);
});
