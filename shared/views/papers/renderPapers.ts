import mustache from 'mustache';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import { qrSvg } from '../../helpers/qrSvg';
import { countOf } from '../../helpers/countOf';
import { waysToPay } from '../../rules/waysToPay';
import type { Paper, PaperContext, Papers, Printout } from './Paper';
import type { Labelled } from './PaperContent';
import { FOOTER_TEMPLATE, PAPER_TEMPLATE } from './paperTemplate';
import { safeFileName } from './safeFileName';
import { splitRows } from './splitRows';
import { typedLines } from './typedLines';

/** In points. Logos of one area look equally large, whatever their shape. */
const LOGO = { area: 5184, width: 190, height: 78 };

const filled = <T extends Labelled>(items: T[]): T[] =>
  items.filter(({ value }) => value !== '');

const asTyped = (items: Labelled[]): object[] =>
  filled(items).map(({ label, value }) => ({
    label,
    value: typedLines(value),
  }));

const taxNumber = (taxId?: string | null): string =>
  taxId ? `Tax number: ${taxId}` : '';

function logoView({ logo }: PaperContext): object | null {
  if (!logo) return null;
  const { image, width, height } = logo;
  const scale = Math.min(
    Math.sqrt(LOGO.area / (width * height)),
    LOGO.width / width,
    LOGO.height / height,
  );
  return { image, width: width * scale, height: height * scale };
}

function payView(
  { user, locale }: PaperContext,
  { pay }: Paper,
): object | null {
  if (!pay || pay.amount <= 0) return null;
  const ways = waysToPay(user, pay.amount, pay.number);
  if (ways.length === 0 && !user.paymentInstructions) return null;
  return {
    amount: moneyFormatter(user.currency, locale)(pay.amount),
    instructions: typedLines(user.paymentInstructions),
    ways: ways.map((way) => ({ ...way, text: typedLines(way.text) })),
    codes: ways.flatMap(({ label, qr }) =>
      qr
        ? {
            label,
            image: `data:image/svg+xml,${encodeURIComponent(qrSvg(qr))}`,
          }
        : [],
    ),
  };
}

function paperView(
  context: PaperContext,
  paper: Paper,
  forWebKit: boolean,
): object {
  const { business, recipient, table } = paper;
  const opening = {
    businessName: typedLines(business.businessName),
    businessDetails: typedLines(
      business.businessAddress,
      business.businessPhone,
      business.businessEmail,
      taxNumber(business.taxId),
    ),
    recipientName: typedLines(recipient.name),
    recipientDetails: typedLines(recipient.address, taxNumber(recipient.taxId)),
  };
  const aboveTable = [
    ...Object.values(opening).flatMap((lines) => lines.map(({ line }) => line)),
    ...paper.facts.map(({ value }) => value),
  ];
  const tables = forWebKit ? splitRows(aboveTable, table) : [table.rows];
  const panels = (paper.panels ?? []).map((panel) => ({
    ...panel,
    text: typedLines(panel.text),
  }));
  const sums = filled(paper.sums);
  // Panels fill the room beside the sums, so that both columns end at about one height.
  const besideSums = Math.floor((panels.length + Math.sign(sums.length)) / 2);
  return {
    ...paper,
    ...opening,
    logo: logoView(context),
    facts: asTyped(paper.facts),
    columns: table.columns,
    tables: tables.map((rows) => ({
      rows: rows.map(({ cells, detail }) => ({
        cells: table.columns.map(({ style }, index) =>
          style === 'text'
            ? {
                style,
                words: typedLines(cells[index]),
                detail: typedLines(detail),
              }
            : { style, text: cells[index] },
        ),
      })),
    })),
    sums,
    panelsBeside: panels.slice(0, besideSums),
    panelsBeneath: panels.slice(besideSums),
    remarks: asTyped(paper.remarks),
    pay: payView(context, paper),
    terms: typedLines(paper.terms),
  };
}

/** Lays papers out as one file, each from a new page, with today's logo and ways to pay. Any after the first are invoices that go along with it. */
export function renderPapers(
  context: PaperContext,
  papers: Papers,
  { forWebKit = false } = {},
): Printout {
  const [{ kind, reference, recipient }, ...along] = papers;
  const others =
    along.length > 0 ? ` with ${countOf(along.length, 'invoice')}` : '';
  const subject = `${kind} ${reference}${others}`;
  const title = `${subject}, ${recipient.name}`;
  return {
    title,
    fileName: safeFileName(title),
    html: mustache.render(PAPER_TEMPLATE, {
      title,
      papers: papers.map((paper) => paperView(context, paper, forWebKit)),
    }),
    footer: mustache.render(FOOTER_TEMPLATE, { subject }),
  };
}
