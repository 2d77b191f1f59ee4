import { getNotePreview, groupNotesByPeriod, searchNotes, type Note } from './notes';

const createNote = (fields: Partial<Note>): Note => ({
  id: 'id',
  title: '',
  body: '',
  updatedAt: 0,
  ...fields,
});

describe('searchNotes', () => {
  const notes = [
    createNote({ id: 'shopping', title: 'Einkauf', body: 'Müsli\n100% Saft' }),
    createNote({ id: 'bike', title: 'Fahrrad', body: 'Schlüssel bei Jonas' }),
  ];

  it.each([
    ['einkauf', ['shopping']],
    ['muesli', ['shopping']],
    [' jonas  FAHRRAD ', ['bike']],
    ['%', ['shopping']],
    ['jonas saft', []],
    ['  ', ['shopping', 'bike']],
  ])('finds "%s" in %j', (query, expected) => {
    expect(searchNotes(notes, query).map(({ id }) => id)).toEqual(expected);
  });
});

describe('getNotePreview', () => {
  it('joins the lines of the body', () => {
    const actual = getNotePreview({ title: 'Trip', body: 'Tickets\n\n  Hotel \r\nMap' });

    expect(actual).toEqual({ heading: 'Trip', excerpt: 'Tickets\u00A0· Hotel\u00A0· Map' });
  });

  it('heads a note without a title with its first line', () => {
    const actual = getNotePreview({ title: ' ', body: '\nTickets\nHotel' });

    expect(actual).toEqual({ heading: 'Tickets', excerpt: 'Hotel' });
  });

  it('starts the excerpt four words before the match', () => {
    const note = { title: 'Trip', body: 'Buy the tickets and then book a hotel nearby' };

    const actual = getNotePreview(note, 'trip hotel');

    expect(actual.excerpt).toBe('… and then book a hotel nearby');
  });
});

describe('groupNotesByPeriod', () => {
  it.each([
    ['2027-01-23T09:00:00', 'today'],
    ['2027-01-22T00:00:00', 'today'],
    ['2027-01-21T23:59:00', 'recent'],
    ['2027-01-15T00:00:00', 'recent'],
    ['2027-01-14T23:59:00', '2027-01'],
    ['2026-12-31T23:59:00', '2026-12'],
  ])('on 22 January, puts a note of %s under %s', (isoTime, expected) => {
    const note = createNote({ updatedAt: Date.parse(isoTime) });

    expect(groupNotesByPeriod([note], '2027-01-22')).toEqual([{ period: expected, notes: [note] }]);
  });
});
