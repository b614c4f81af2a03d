import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value, address) {
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

function buildSheetXml(rows) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) =>
      buildCellXml(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** The bytes of a minimal xlsx file. A row has up to 26 strings or numbers. */
export function buildWorkbook(rowsBySheetName) {
  const sheetElements = [];
  const relationships = [];
  const files = {};
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    sheetElements.push(`<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`);
    relationships.push(
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="${path}"/>`,
    );
    files[`xl/${path}`] = buildSheetXml(rows);
  });
  files['xl/workbook.xml'] =
    `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`;
  files['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationships.join('')}</Relationships>`;
  return zipSync(mapValues(files, xml => strToU8(xml)));
}
