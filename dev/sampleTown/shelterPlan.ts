export type SampleCategory =
  | 'public_building'
  | 'school'
  | 'basement'
  | 'bunker'
  | 'community_center'
  | 'religious'
  | 'hospital'
  | 'other';

/** The operating status of a verified shelter, or the status of one that is not verified. */
export type SampleState = 'open' | 'full' | 'closed' | 'standby' | 'unknown' | 'pending' | 'hidden';

type PlannedShelter = [
  name: string,
  category: SampleCategory,
  state: SampleState,
  column: number,
  row: number,
];

export const PLANNED_SHELTERS: PlannedShelter[] = [
  ['Bayview Community Center', 'community_center', 'open', 31, 11],
  ['Heron Middle School', 'school', 'standby', 26, 11],
  ['Harbor Chapel Hall', 'religious', 'pending', 29, 4],
  ['Civic Annex', 'public_building', 'full', 22, 6],
  ['Main Street Library', 'public_building', 'open', 33, 8],
  ['Old Customs House Basement', 'basement', 'closed', 25, 2],
  ['Sample Bay High School', 'school', 'open', 22, 18],
  ['Gulf Coast Medical Center', 'hospital', 'open', 29, 20],
  ['Market Street Parking Garage', 'other', 'unknown', 27, 16],
  ['Pelican Elementary School', 'school', 'standby', 18, 10],
  ['Riverside Recreation Center', 'community_center', 'standby', 36, 15],
  ['Iglesia Nuestra Señora del Mar', 'religious', 'open', 19, 14],
  ['Depot Storm Shelter', 'bunker', 'standby', 10, 8],
  ['Cannery Loft', 'other', 'hidden', 34, 3],
  ['Town Hall', 'public_building', 'standby', 31, 6],
  ['Lighthouse Senior Center', 'community_center', 'full', 15, 6],
  ['Live Oak Elementary School', 'school', 'standby', 12, 16],
  ['Westgate Fire Station Safe Room', 'bunker', 'open', 6, 13],
  ['First Methodist Fellowship Hall', 'religious', 'standby', 15, 20],
  ['College Avenue Gymnasium', 'school', 'standby', 22, 20],
  ['College Avenue Student Union', 'school', 'closed', 22, 21],
  ['Bridge Road Armory', 'public_building', 'open', 32, 24],
  ['Mill Green Apartments Basement', 'basement', 'pending', 29, 27],
  ['Ridge Road Baptist Church', 'religious', 'standby', 25, 32],
  ['Pine Ridge Ranger Station', 'public_building', 'unknown', 15, 36],
  [
    'North Sample Bay Regional Vocational and Technical Education Campus, Building C',
    'school',
    'standby',
    29,
    36,
  ],
  ['County Line Safe Room', 'bunker', 'open', 24, 41],
  ['Ferry Road Clinic', 'hospital', 'standby', 45, 7],
  ['Egret Elementary School', 'school', 'full', 48, 16],
  ['East Bank Community Hall', 'community_center', 'open', 45, 19],
  ['Fairgrounds Livestock Arena', 'other', 'standby', 49, 24],
  ['Islamic Center of Sample Bay', 'religious', 'standby', 53, 12],
  ['Eastgate Warehouse', 'other', 'pending', 53, 21],
  ['Boatyard Storm Cellar', 'basement', 'pending', 50, 8],
  ['Temple Beth Shalom', 'religious', 'closed', 11, 24],
  ['Westgate Veterans Hall', 'community_center', 'standby', 6, 27],
  ['Civil Defense Bunker 4', 'bunker', 'unknown', 36, 33],
  ['Post Office Basement', 'basement', 'standby', 19, 24],
  ['Youth Sports Complex', 'community_center', 'standby', 45, 35],
  ['Dune Green Pavilion', 'public_building', 'closed', 15, 2],
];
