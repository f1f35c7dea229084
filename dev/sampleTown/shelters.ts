import { getGridCoordinates, type Coordinates } from './grid';
import type { Random } from './random';
import { PLANNED_SHELTERS, type SampleCategory, type SampleState } from './shelterPlan';
import { getRowName } from './streetPlan';

type Accommodation = Record<
  'water' | 'food' | 'beds' | 'accessible' | 'pets' | 'medical' | 'power',
  boolean | null
>;

export interface SampleShelter extends Coordinates {
  sourceId: string;
  name: string;
  category: SampleCategory;
  state: SampleState;
  description: string;
  address: string;
  phone: string;
  tags: string[];
  hazards: string[];
  capacity: number;
  occupancy: number | null;
  accommodation: Accommodation;
}

interface Profile {
  description: string;
  tags: string[];
  hazards: string[];
  typicalCapacity: number;
}

const PROFILES: Record<SampleCategory, Profile> = {
  public_building: {
    description:
      'Use the side entrance by the parking lot. Staff sign everyone in at the front desk.',
    tags: ['parking', 'wifi'],
    hazards: ['hurricane', 'storm', 'flood', 'civil_unrest'],
    typicalCapacity: 200,
  },
  school: {
    description:
      'Cots are set up in the gym and meals are served in the cafeteria. Bring bedding and medication.',
    tags: ['family friendly', 'showers', 'parking'],
    hazards: ['hurricane', 'flood', 'storm', 'wildfire', 'earthquake'],
    typicalCapacity: 600,
  },
  basement: {
    description:
      'A windowless concrete room, one flight of stairs below the street. It can flood in heavy rain.',
    tags: ['underground'],
    hazards: ['tornado', 'radiation', 'war'],
    typicalCapacity: 60,
  },
  bunker: {
    description:
      'A reinforced room with steel doors and bench seating, meant for stays of a few hours.',
    tags: ['reinforced', '24 hours'],
    hazards: [
      'tornado',
      'hurricane',
      'storm',
      'chemical',
      'radiation',
      'nuclear',
      'war',
      'terrorism',
    ],
    typicalCapacity: 150,
  },
  community_center: {
    description:
      'A raised hall with a kitchen, phone charging and a quiet room for families with small children.',
    tags: ['family friendly', 'charging', 'wifi'],
    hazards: ['flood', 'hurricane', 'storm'],
    typicalCapacity: 400,
  },
  religious: {
    description: 'Volunteers open the hall behind the main building. Everyone is welcome.',
    tags: ['volunteers', 'spanish spoken'],
    hazards: ['storm', 'flood', 'wildfire'],
    typicalCapacity: 120,
  },
  hospital: {
    description:
      'For people who need oxygen, dialysis or refrigerated medication. Bring a caregiver if you can.',
    tags: ['medical needs', '24 hours'],
    hazards: ['hurricane', 'flood', 'chemical', 'pandemic'],
    typicalCapacity: 180,
  },
  other: {
    description:
      'A large covered space above the flood line. Bring your own water and something to sit on.',
    tags: ['parking'],
    hazards: ['flood', 'storm'],
    typicalCapacity: 300,
  },
};

const OCCUPANCY_RATIOS: Partial<Record<SampleState, number>> = { open: 0.35, full: 1 };

function createAccommodation(category: SampleCategory, random: Random): Accommodation {
  const getAnswer = (probability: number): boolean | null =>
    random.getBoolean(0.15) ? null : random.getBoolean(probability);
  return {
    water: getAnswer(0.9),
    food: getAnswer(0.6),
    beds: getAnswer(0.6),
    accessible: category !== 'basement' && getAnswer(0.85),
    pets: getAnswer(0.5),
    medical: category === 'hospital' || getAnswer(0.25),
    power: getAnswer(0.75),
  };
}

export function createShelters(random: Random): SampleShelter[] {
  return PLANNED_SHELTERS.map(([name, category, state, column, row], index) => {
    const { description, tags, hazards, typicalCapacity } = PROFILES[category];
    const capacity = Math.round((typicalCapacity * random.getNumber(0.6, 1.4)) / 10) * 10;
    const occupancyRatio = OCCUPANCY_RATIOS[state];
    return {
      sourceId: `sample-${index + 1}`,
      name,
      category,
      state,
      description: `${description} Sample data: this shelter does not exist.`,
      ...getGridCoordinates({ column: column + 0.25, row: row + 0.25 }),
      address: `${column * 100 + 12} ${getRowName(row)}, Sample Bay, MS`,
      // 555-0100 to 555-0199 are reserved for fictional use.
      phone: `228-555-0${100 + index}`,
      tags,
      hazards,
      capacity,
      occupancy: occupancyRatio === undefined ? null : Math.round(capacity * occupancyRatio),
      accommodation: createAccommodation(category, random),
    };
  });
}
