export const contractors = {
  title: 'Contractors',
  add: 'Add contractor',
  search: 'Search contractors',
  call: 'Call',
  callNamed: 'Call {{name}}',
  callFailed: 'This device cannot make calls. Number: {{phone}}',
  entries: 'Entries',
  noEntries: 'Name this contractor in a treatment or field work, and the entry appears here.',
  empty: {
    title: 'Who works on your plots?',
    message: 'Add the people and firms that spray, prune or mow for you.',
  },
  field: { label: 'Contractor', none: 'No contractor' },
  editor: {
    newTitle: 'New contractor',
    editTitle: 'Edit contractor',
    name: 'Name or firm',
    nameExample: 'e.g. Jan Kowalski',
    phone: 'Phone',
    phoneExample: 'e.g. 600 100 200',
    phoneInvalid: 'Enter a phone number, e.g. 600 100 200.',
    notes: 'Notes',
    notesExample: 'e.g. rate, equipment, certificates',
    save: 'Save contractor',
    saved: 'Contractor saved',
  },
  deletion: {
    title: 'Delete the contractor “{{name}}”?',
    message:
      'Their entries stay in the journal. Treatments keep the contractor’s name, and other entries lose it.',
    deleted: 'Contractor deleted',
  },
};
