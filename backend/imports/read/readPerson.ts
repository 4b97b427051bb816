import { LIMITS } from '@pbm/shared/helpers/limits';
import { emailOrEmpty } from '@pbm/shared/helpers/input/fields';
import { foldText } from '@pbm/shared/helpers/foldText';
import { within, type CellReader } from './CellReader';
import type { Job, Person } from './entries';
import type { Row } from './Sheet';

const NAME_WITH_EMAIL = /^(.*?) ?[(<]([^\s()<>]+@[^\s()<>]+)[)>]/;
const PHONE_LABEL = /\b(?:phone|mobile|cell|work|home|fax|tel)\s*:/i;
// Google puts several values in one cell with this between them.
const SEVERAL = ' ::: ';

const unique = (texts: string[]): string[] => [
  ...new Set(texts.map((text) => text.trim()).filter(Boolean)),
];

const isEmail = (text: string): boolean => emailOrEmpty.safeParse(text).success;

function readEmails(texts: string[]): string[] {
  return unique(
    texts.flatMap((text) =>
      text.includes('@')
        ? text.split(/[\s,;:<>()]+/).filter((word) => word.includes('@'))
        : text,
    ),
  );
}

const readPhones = (texts: string[]): string[] =>
  unique(
    texts
      .flatMap((text) => text.split(SEVERAL))
      .flatMap((text) => text.split(PHONE_LABEL))
      .map((text) => text.replace(/^'|[,;]\s*$/g, '')),
  );

interface Surroundings {
  isContactList: boolean;
  /** The heading that the row stands under. */
  groupName: string;
  jobOf: (row: Row, name: string) => Job | null;
}

/**
 * The customer whom a row names, or null. A detail that has no field of its own, such as a second
 * phone, goes to the notes. In a contact list, even a phone alone is somebody.
 */
export function readPerson(
  cells: CellReader,
  row: Row,
  { isContactList, groupName, jobOf }: Surroundings,
): Person | null {
  const written = cells.line(row, 'customer', 1000) || groupName;
  const [pair = '', pairedName, pairedEmail = ''] =
    NAME_WITH_EMAIL.exec(written) ?? [];
  const inParts = (['firstName', 'middleName', 'lastName'] as const)
    .map((part) => cells.line(row, part))
    .filter(Boolean)
    .join(' ');
  const company = cells.line(row, 'company');
  const emails = readEmails([pairedEmail, ...cells.texts(row, 'email')]);
  const phones = readPhones(cells.texts(row, 'phone'));
  const email = emails.find(isEmail) ?? '';
  const phone = phones.find((each) => each.length <= LIMITS.nameLength) ?? '';

  const fullName =
    [(pairedName ?? written) || inParts, cells.line(row, 'partner')]
      .filter(Boolean)
      .join(' & ') ||
    company ||
    email ||
    (isContactList ? phone : '');
  if (!fullName) return null;
  const name = within(LIMITS.nameLength, 'Its name', fullName.normalize());

  const others = (label: string, texts: string[], kept: string): string[] =>
    texts
      .filter((text) => text && foldText(text) !== foldText(kept))
      .map((text) => `${label}: ${text}`);
  const notes = [
    ...cells.texts(row, 'notes'),
    ...others(
      'With',
      [pair && written.slice(pair.length).replace(/^[\s,;&]+/, '')],
      name,
    ),
    ...others('Contact', [written && inParts], name),
    ...others('Company', [company], name),
    ...others('E-mail', emails, email),
    ...others('Phone', phones, phone),
  ];
  const address = cells
    .texts(row, 'address')
    .map((part) => part.split(SEVERAL)[0] ?? '')
    .join(', ');
  const sourceId = cells.identifier(row, 'customerId');
  return {
    row: row.number,
    name,
    email,
    phone,
    address: within(LIMITS.textLength, 'Its address', address),
    notes: within(LIMITS.textLength, 'Its note', notes.join('\n')),
    sourceId,
    isHidden:
      cells.flag(row, 'hidden') ?? /\d{4}/.test(cells.text(row, 'hidden')),
    job: written && !sourceId ? jobOf(row, name) : null,
  };
}
