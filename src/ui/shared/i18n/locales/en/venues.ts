export const venues = {
  pickerTitle: 'Choose a venue',
  searchLabel: 'Search by name or address',
  emptyTitle: 'No venue found near {{city}}',
  emptyMessage: 'Add it once, and everyone can use it.',
  addVenue: 'Add a new venue',
  newVenueTitle: 'New venue',
  name: 'Venue name',
  namePlaceholder: 'Park, field or sports hall',
  address: 'Address',
  addressPlaceholder: 'Street and number',
  visibilityNotice: 'Other players can see and use a new venue. Don’t enter a home address.',
  submit: 'Use this venue',
} as const;
