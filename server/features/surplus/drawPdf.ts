import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {Labelled, PrintedReport} from './printedReport';

type Pdf = PDFKit.PDFDocument;

const FONTS_FOLDER = join(__dirname, '../../../assets/fonts');
const REGULAR = join(FONTS_FOLDER, 'Figtree-Regular.ttf');
const BOLD = join(FONTS_FOLDER, 'Figtree-Bold.ttf');

const COLORS = {text: '#17211A', muted: '#59655C', primary: '#1E5B3A', tint: '#E2EFE5', rule: '#C4C8BD'};

const STYLES = {
    title: {font: BOLD, size: 24, color: COLORS.text},
    figure: {font: BOLD, size: 22, color: COLORS.primary},
    issuer: {font: BOLD, size: 12, color: COLORS.primary},
    strong: {font: BOLD, size: 12, color: COLORS.text},
    body: {font: REGULAR, size: 11, color: COLORS.text},
    label: {font: BOLD, size: 10, color: COLORS.muted},
    caption: {font: REGULAR, size: 9, color: COLORS.muted},
};
type Style = keyof typeof STYLES;

// In points, on A4.
const PAGE_WIDTH = 595.28;
const MARGIN = 56;
const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const ACTIVITY_WIDTH = 330;
const GAP = 16;
const ROW_PADDING = 7;
const SHARE_HEIGHT = 70;
/** Room for the subtotals and the total, which are never split from each other or from the last line. */
const TOTALS_HEIGHT = 84;

export function drawPdf(report: PrintedReport): Promise<Buffer> {
    const pdf = new PDFDocument({
        size: 'A4',
        margin: MARGIN,
        font: REGULAR,
        lang: report.language,
        info: {Title: report.title, Creator: 'Tulha'},
        // Footers are drawn last, when the number of pages is known.
        bufferPages: true,
    });

    drawHeading(pdf, report);
    drawMember(pdf, report);
    drawShare(pdf, report.share);
    drawTable(pdf, report);
    drawFooters(pdf, report);
    pdf.end();
    return buffer(pdf);
}

function styled(pdf: Pdf, style: Style): Pdf {
    const {font, size, color} = STYLES[style];
    return pdf.font(font).fontSize(size).fillColor(color);
}

function drawRule(pdf: Pdf): void {
    pdf.moveTo(MARGIN, pdf.y)
        .lineTo(MARGIN + WIDTH, pdf.y)
        .lineWidth(0.5)
        .stroke(COLORS.rule);
}

function drawHeading(pdf: Pdf, {cooperativeName, title}: PrintedReport): void {
    if (cooperativeName) {
        styled(pdf, 'issuer').text(cooperativeName).moveDown(0.5);
    }
    styled(pdf, 'title').text(title).moveDown(0.5);
    drawRule(pdf);
}

function drawFact(pdf: Pdf, {label, value}: Labelled, style: Style, left: number, top: number): void {
    styled(pdf, 'caption').text(label, left, top).moveDown(0.2);
    styled(pdf, style).text(value);
}

function drawMember(pdf: Pdf, {member, facts}: PrintedReport): void {
    drawFact(pdf, member, 'strong', MARGIN, pdf.y + GAP);
    const top = pdf.y + GAP;
    facts.forEach((fact, column) => drawFact(pdf, fact, 'strong', MARGIN + (column * WIDTH) / facts.length, top));
}

function drawShare(pdf: Pdf, share: Labelled): void {
    const top = pdf.y + GAP;
    pdf.roundedRect(MARGIN, top, WIDTH, SHARE_HEIGHT, GAP / 2).fill(COLORS.tint);
    drawFact(pdf, share, 'figure', MARGIN + GAP, top + GAP);
    pdf.y = top + SHARE_HEIGHT + GAP;
}

function drawTable(pdf: Pdf, {columns, lines, subtotals, total}: PrintedReport): void {
    drawRow(pdf, columns, 'label');
    for (const line of lines) {
        const needed = rowHeight(pdf, line, 'body') + (line === lines.at(-1) ? TOTALS_HEIGHT : 0);
        if (pdf.y + needed > pdf.page.maxY()) {
            pdf.addPage();
            drawRow(pdf, columns, 'label');
        }
        drawRow(pdf, line, 'body');
    }
    for (const subtotal of subtotals) {
        drawRow(pdf, subtotal, 'label');
    }
    drawRow(pdf, total, 'strong');
}

function rowHeight(pdf: Pdf, {label}: Labelled, style: Style): number {
    return styled(pdf, style).heightOfString(label, {width: ACTIVITY_WIDTH}) + 2 * ROW_PADDING;
}

function drawRow(pdf: Pdf, row: Labelled, style: Style): void {
    const top = pdf.y;
    styled(pdf, style)
        .text(row.label, MARGIN, top + ROW_PADDING, {width: ACTIVITY_WIDTH})
        .text(row.value, MARGIN, top + ROW_PADDING, {width: WIDTH, align: 'right', features: ['tnum']});
    pdf.y = top + rowHeight(pdf, row, style);
    drawRule(pdf);
}

function drawFooters(pdf: Pdf, {footer, pageNumber}: PrintedReport): void {
    const pages = pdf.bufferedPageRange().count;
    const top = pdf.page.maxY() + GAP;
    // Text with no height of its own would leave the bottom margin for a new page.
    const box = {width: WIDTH, height: GAP};
    for (let index = 0; index < pages; index++) {
        pdf.switchToPage(index);
        styled(pdf, 'caption')
            .text(footer, MARGIN, top, box)
            .text(pageNumber(index + 1, pages), MARGIN, top, {...box, align: 'right'});
    }
}
