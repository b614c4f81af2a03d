import { uniq } from 'es-toolkit';
import { CRORE, formatInteger, LAKH } from '../../../domain/amountFormat';
import { isAmountText } from '../../../domain/amountParsing';
import type { Column } from '../../../domain/import/columns';
import { detectPriceMultiplier } from '../../../domain/import/priceDetection';
import { formatCount } from '../../../domain/wording';
import type { PreviewState } from './useImportPreview';

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

const PRICE_UNITS = [
  { title: 'As written', multiplier: 1, example: 500 },
  { title: 'Thousands', multiplier: 1000, example: 50 },
  { title: 'Lakh', multiplier: LAKH, example: 20 },
  { title: 'Millions', multiplier: 1_000_000, example: 7.5 },
  { title: 'Crore', multiplier: CRORE, example: 1.5 },
  { title: 'Times ten', multiplier: 10, example: 7.5 },
];

interface MappingOption {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One setting of the preview, with the options that its sheet lists. */
export interface MappingField {
  label: string;
  value: string;
  prompt: string;
  options: MappingOption[];
}

function formatSampleValues({ values }: Column): string {
  const text = uniq(values).slice(0, SAMPLE_VALUE_COUNT).join(' · ');
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

function buildField(label: string, prompt: string, options: MappingOption[]): MappingField {
  return {
    label,
    prompt,
    options,
    value: options.find(option => option.isSelected)?.title ?? 'None',
  };
}

function buildColumnOptions(
  columns: Column[],
  selectedIndex: number | null,
  selectColumn: (index: number) => void,
): MappingOption[] {
  return columns.map(column => ({
    title: column.label,
    subtitle: formatSampleValues(column),
    isSelected: column.index === selectedIndex,
    onSelect: () => selectColumn(column.index),
  }));
}

function buildOptionalColumnOptions(
  columns: Column[],
  selectedIndex: number | null,
  noneSubtitle: string,
  selectColumn: (index: number | null) => void,
): MappingOption[] {
  return [
    {
      title: 'None',
      subtitle: noneSubtitle,
      isSelected: selectedIndex === null,
      onSelect: () => selectColumn(null),
    },
    ...buildColumnOptions(columns, selectedIndex, selectColumn),
  ];
}

function buildSheetField({
  sheets,
  sheet: selectedSheet,
  selectSheet,
}: PreviewState): MappingField {
  const options = sheets.map(sheet => ({
    title: sheet.name,
    subtitle: formatCount(sheet.table.rows.length, 'row'),
    isSelected: sheet === selectedSheet,
    onSelect: () => selectSheet(sheet),
  }));
  return buildField('Sheet', 'Which sheet has the list?', options);
}

function buildTextFields({ columns, mapping, updateMapping }: PreviewState): MappingField[] {
  const otherColumns = columns.filter(column => column.index !== mapping.nameColumn);
  return [
    buildField(
      'Name',
      'Which column has the names, or the first names?',
      buildColumnOptions(columns, mapping.nameColumn, nameColumn =>
        updateMapping({
          nameColumn,
          surnameColumn: mapping.surnameColumn === nameColumn ? null : mapping.surnameColumn,
          roleColumn: mapping.roleColumn === nameColumn ? null : mapping.roleColumn,
        }),
      ),
    ),
    buildField(
      'Surname',
      'Is the rest of the name in a second column?',
      buildOptionalColumnOptions(
        otherColumns,
        mapping.surnameColumn,
        'The name is in one column',
        surnameColumn => updateMapping({ surnameColumn }),
      ),
    ),
    buildField(
      'Role',
      'Which column has the roles?',
      buildOptionalColumnOptions(
        otherColumns,
        mapping.roleColumn,
        'Import without roles',
        roleColumn => updateMapping({ roleColumn }),
      ),
    ),
  ];
}

function buildPriceField({ sheet, columns, mapping, updateMapping }: PreviewState): MappingField {
  const options = buildOptionalColumnOptions(
    columns.filter(
      ({ index, values }) => index === mapping.priceColumn || values.some(isAmountText),
    ),
    mapping.priceColumn,
    'Use the default base price',
    priceColumn =>
      updateMapping({
        priceColumn,
        priceMultiplier: detectPriceMultiplier(sheet.table, priceColumn),
        priceWarning: null,
      }),
  );
  return buildField('Base price', 'Which column has the base prices?', options);
}

function buildUnitField({ mapping, updateMapping }: PreviewState): MappingField {
  const options = PRICE_UNITS.map(({ title, multiplier, example }) => ({
    title,
    subtitle: `${example} means ${formatInteger(example * multiplier)}`,
    isSelected: multiplier === mapping.priceMultiplier,
    onSelect: () => updateMapping({ priceMultiplier: multiplier }),
  }));
  return buildField('Unit', 'For prices that have no unit of their own', options);
}

/** Omits the fields that leave nothing to choose, as in a list of names alone. */
export function buildMappingFields(preview: PreviewState): MappingField[] {
  const { sheets, columns, mapping } = preview;
  const hasOtherColumns = columns.some(column => column.index !== mapping.nameColumn);
  return [
    ...(sheets.length > 1 ? [buildSheetField(preview)] : []),
    ...(hasOtherColumns ? [...buildTextFields(preview), buildPriceField(preview)] : []),
    ...(mapping.priceColumn === null ? [] : [buildUnitField(preview)]),
  ];
}
