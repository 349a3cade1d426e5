import {pressByRole} from '../screens/support/renderApp';

/** The presses that lead from Home to each screen that shows stored data. */
const PRESSES_BY_SCREEN = {
  home: [],
  vehicles: [['button', 'Vehicles']],
  licence: [['button', 'Licence']],
  violations: [['button', /^Violations/]],
  exams: [['button', /^Exams/]],
  plates: [['button', /^Plate pick/]],
  locations: [['button', /^Locations/]],
  applications: [['tab', /^Applications/]],
  reminders: [['tab', /^Reminders/]],
  profile: [['tab', 'Profile']],
  draft: [
    ['button', /^Deferrals/],
    ['button', 'Continue draft'],
  ],
};

export async function openScreen(screenName: string) {
  for (const [role, name] of PRESSES_BY_SCREEN[screenName]) {
    await pressByRole(role, name);
  }
}
