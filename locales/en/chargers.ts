import type ko from '../ko/chargers';
import type { Translation } from '../translation';

export default {
  title: 'EV chargers',
  shortcut: 'Chargers',
  consoleDescription: 'Live status and the districts to follow',
  updatedAt: 'Updated: {{time}}',
  outdated: 'This information may be outdated',
  availableCount: '{{available}} of {{total}} available',
  restricted: 'Restricted',
  freeParking: 'Free parking',
  operator: 'Operator',
  chargerName: 'Charger {{id}}',
  unknownConnector: 'Unknown connector',
  connectors: {
    dcCombo: 'DC Combo',
    acSlow: 'AC slow',
    chademo: 'CHAdeMO',
    ac3: 'AC 3-phase',
    nacs: 'NACS',
    dcComboSlow: 'Slow DC Combo',
    busCombo: 'Buses only',
  },
  statuses: {
    available: 'Available',
    inUse: 'In use',
    offline: 'Offline',
    unknown: 'Unknown',
  },
  empty: {
    unavailable: {
      title: 'Charger information is unavailable',
      message: 'It appears once the operator connects a charger feed.',
    },
    noDistrict: {
      title: 'No district has been chosen',
      message: 'Chargers appear once the office chooses a district.',
    },
    pending: {
      title: 'No charger data has arrived yet',
      message: 'Please check again in a few minutes.',
    },
    ready: {
      title: 'No chargers nearby',
      message: 'Stations within 5 km of the complex are listed here.',
    },
  },
  districts: {
    title: 'Choose districts',
    subtitle: 'Add a neighbouring district if the complex is near its border',
    codes: 'District codes',
    hint: 'The first five digits of the legal district code (법정동 코드). Separate up to three with commas.',
    invalid: 'Enter up to three five-digit codes',
    stationCount: '{{count}} stations',
    stationCount_one: '1 station',
  },
  auditActions: {
    charger_districts_updated: 'Changed the charger districts',
  },
} satisfies Translation<typeof ko>;
