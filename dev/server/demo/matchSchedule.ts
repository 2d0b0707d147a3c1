import type { DemoMatch } from './matches';
import type { TestLoginIds } from './players';

const KIT_NOTES =
  'Bring a light and a dark shirt. Turf shoes or flats, no metal studs. We rotate keepers every ten minutes.';

export function listDemoMatches({ player, organizer }: TestLoginIds): DemoMatch[] {
  // prettier-ignore
  return [
    { title: 'Lunch Break Futsal', venue: 'ironworks', dayOffset: -34, time: '12:15', durationMin: 45, capacity: 10, skillLevel: 2, generatedPlayerCount: 7, playerIds: [player, organizer] },
    { title: 'Frosty Morning 8s', venue: 'heronPoint', dayOffset: -41, time: '09:00', capacity: 16, skillLevel: 3, generatedPlayerCount: 11, playerIds: [player] },
    { title: 'Floodlight 7s', venue: 'alderCreek', dayOffset: 0, time: '19:00', capacity: 14, skillLevel: 3, generatedPlayerCount: 9, playerIds: [organizer, player], notes: KIT_NOTES },
    { title: 'Late Futsal', venue: 'ironworks', dayOffset: 0, time: '20:30', durationMin: 60, capacity: 10, skillLevel: 4, generatedPlayerCount: 9, feeNote: '$8 each for the hall' },
    { title: 'After-work Five-a-side', venue: 'millrace', dayOffset: 1, time: '18:30', durationMin: 60, capacity: 10, skillLevel: 2, generatedPlayerCount: 6, feeNote: '$5 each for the field', notes: KIT_NOTES },
    { title: 'Morning 5v5', venue: 'fernhollow', dayOffset: 2, time: '10:00', capacity: 10, skillLevel: 3, organizerId: organizer, generatedPlayerCount: 11 },
    { title: 'Full Field 11s', venue: 'heronPoint', dayOffset: 3, time: '09:30', capacity: 22, skillLevel: 4, generatedPlayerCount: 22, playerIds: [player] },
    { title: 'Rainy Day Indoor', venue: 'ironworks', dayOffset: 3, time: '17:00', durationMin: 60, capacity: 10, skillLevel: 3, autoConfirm: false, generatedPlayerCount: 2, playerIds: [player] },
    { title: 'First Touch: beginners welcome', venue: 'larkspur', dayOffset: 4, time: '18:00', capacity: 12, skillLevel: 1, generatedPlayerCount: 4, notes: 'Never played, or not since school? This one is for you.' },
    { title: 'Fast 8s', venue: 'alderCreek', dayOffset: 6, time: '20:00', capacity: 16, skillLevel: 5, generatedPlayerCount: 8 },
    { title: 'Over-35s Kickabout', venue: 'millrace', dayOffset: 9, time: '08:30', capacity: 14, skillLevel: 2, generatedPlayerCount: 3 },
    { title: 'Westside 6v6', venue: 'orchard', dayOffset: 2, time: '11:00', capacity: 12, skillLevel: 2, generatedPlayerCount: 5 },
    { title: 'Riverbend Regulars', venue: 'riverbend', dayOffset: 5, time: '18:00', capacity: 14, skillLevel: 3, generatedPlayerCount: 6 },
    { title: 'Harbor Pickup', venue: 'lighthouse', dayOffset: 2, time: '14:00', capacity: 12, skillLevel: 2, generatedPlayerCount: 4 },
    { title: 'Rooftop 5s', venue: 'pier', dayOffset: 1, time: '19:00', durationMin: 60, capacity: 10, skillLevel: 4, generatedPlayerCount: 7, feeNote: '$15 each' },
    { title: 'Cage Football', venue: 'canalside', dayOffset: 2, time: '19:30', durationMin: 60, capacity: 10, skillLevel: 3, generatedPlayerCount: 5, feeNote: '£6 each' },
    { title: 'Feierabendkick', venue: 'isarwiese', dayOffset: 4, time: '18:00', capacity: 14, skillLevel: 2, generatedPlayerCount: 6 },
    { title: 'Pelada da noite', venue: 'ipe', dayOffset: 1, time: '21:00', capacity: 12, skillLevel: 4, generatedPlayerCount: 8 },
    { title: 'Evening Futsal', venue: 'kawabe', dayOffset: 3, time: '20:00', durationMin: 120, capacity: 15, skillLevel: 2, generatedPlayerCount: 5 },
  ];
}
