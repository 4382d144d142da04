import { buildMenu, type MenuItem } from './buildMenu';

function listLabels(items: MenuItem[]) {
  return items.map((item) => item.label);
}

it('fills the shortcuts of a member without permissions', () => {
  expect(listLabels(buildMenu([]).shortcuts)).toEqual(['Trips', 'Photos', 'Guests']);
});

it('lists the candidates that are not shortcuts after the features', () => {
  const { features } = buildMenu(['editOwnHours', 'editWebsite', 'viewInsights']);

  expect(listLabels(features)).toEqual(['Insights', 'Reviews', 'Photos', 'Guests']);
});

it('omits the items that need a missing permission', () => {
  expect(listLabels(buildMenu(['manageTeam']).setup)).toEqual(['Calendar connections', 'Team']);
});
