import { createDepositSchema } from '@/domain/forms/deposit';
import { createPaidDateSchema, invoiceDatesSchema } from '@/domain/forms/invoice';
import { createJobSchema, toJobFormValues } from '@/domain/forms/job';
import { createLineItemSchema, toLineItemFormValues } from '@/domain/forms/lineItem';
import { numberingSchema } from '@/domain/forms/numbering';
import { createProfileSchema, toProfileFormValues } from '@/domain/forms/profile';
import { signInEmailSchema } from '@/domain/forms/signIn';
import { calculateTotals } from '@/domain/totals';
import { createIssueMessage, parseIssueMessage } from '@/domain/validationIssue';

import { buildJob, buildLine, buildProfile } from '../support/factories';

function getIssues(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

test('an issue message keeps values that contain its separator', () => {
  const message = createIssueMessage('tooLong', { max: 'a|b' });
  expect(parseIssueMessage(message)).toEqual({ key: 'tooLong', values: { max: 'a|b' } });
});

describe('line item', () => {
  const frenchSchema = createLineItemSchema(',');

  test.each([
    [{ unitPrice: '87,50', taxRate: '20' }, '105.00'],
    [{ quantity: '2,75', unitPrice: '46', taxRate: '10' }, '139.15'],
    [{ quantity: '250', unitPrice: '0,4375', taxRate: '20' }, '131.26'],
  ])('%j typed with a decimal comma totals %s', (values, total) => {
    expect(calculateTotals([frenchSchema.parse(buildLine(values))], 'EUR').total).toBe(total);
  });

  test('a line is unchanged after reopening its sheet', () => {
    const line = buildLine({ quantity: '1.125', unitPrice: '87.5', taxRate: '8.875' });
    expect(frenchSchema.parse(toLineItemFormValues(line, ','))).toEqual(line);
  });

  test.each([
    ['quantity', '2,7505', 'tooManyDecimals|{"count":3}'],
    ['quantity', '0,0', 'notPositive'],
    ['quantity', '1.250', 'ambiguousNumber|{"integer":"1250","fraction":"1,25"}'],
    ['unitPrice', '-20,00', 'negativeNumber'],
    ['unitPrice', '', 'required'],
    ['unitPrice', 'abc', 'invalidNumber'],
    ['unitPrice', '1234567890123,456', 'tooManyDigits|{"count":15}'],
    ['unitPrice', '15 %', 'notAnAmount'],
    ['taxRate', '20 €', 'notAPercentage'],
    ['taxRate', '100,01', 'percentRange'],
    ['description', '  ', 'required'],
    ['description', 'x'.repeat(201), 'tooLong|{"count":200}'],
  ])('%s is refused at its field (%#)', (field, text, message) => {
    expect(getIssues(frenchSchema, buildLine({ [field]: text }))).toEqual({ [field]: message });
  });

  test('a percent discount above 100 is refused', () => {
    const line = buildLine({ discountType: 'percent', discountValue: '101' });
    expect(getIssues(frenchSchema, line)).toEqual({ discountValue: 'percentRange' });
  });

  test.each([
    ['amount', '10 %', 'notAnAmount'],
    ['percent', '10 €', 'notAPercentage'],
  ])('a discount of the type %s refuses "%s"', (discountType, discountValue, message) => {
    expect(getIssues(frenchSchema, buildLine({ discountType, discountValue }))).toEqual({ discountValue: message });
  });

  test('an empty discount is no discount', () => {
    expect(frenchSchema.parse(buildLine({ discountType: 'amount', discountValue: '' }))).toEqual(buildLine());
  });

  test('text and number fields report their errors together', () => {
    const issues = getIssues(frenchSchema, buildLine({ description: '', unitPrice: '' }));
    expect(issues).toEqual({ description: 'required', unitPrice: 'required' });
  });

  test('line breaks are kept and control characters are dropped', () => {
    const { description } = frenchSchema.parse(buildLine({ description: 'Remove\0 tap\r\nFit tap' }));
    expect(description).toBe('Remove tap\nFit tap');
  });
});

test('a deposit of "30 %" is not read as 30 euros', () => {
  const schema = createDepositSchema(',', '2938.10', 'EUR');
  expect(getIssues(schema, { depositAmount: '30 %' })).toEqual({ depositAmount: 'notAnAmount' });
});

describe('job', () => {
  const getJobIssues = (overrides) => getIssues(createJobSchema('.'), toJobFormValues(buildJob(overrides), '.'));

  test('100 lines are accepted', () => {
    expect(getJobIssues({ lineItems: Array(100).fill(buildLine()) })).toEqual({});
  });

  test('line 101 is refused', () => {
    expect(getJobIssues({ lineItems: Array(101).fill(buildLine()) })).toEqual({
      lineItems: 'tooManyLineItems|{"count":100}',
    });
  });

  test('a total above 15 digits of minor units is refused', () => {
    expect(getJobIssues({ lineItems: [buildLine({ unitPrice: '10000000000000' })] })).toEqual({
      lineItems: 'totalTooLarge',
    });
  });

  test('the title limit counts characters, not UTF-16 units', () => {
    expect(getJobIssues({ title: '𠮷'.repeat(80) })).toEqual({});
  });

  test.each([
    ['title', '', 'required'],
    ['currency', 'ZZZ', 'invalidCurrency'],
    ['clientEmail', 'orders@harlow', 'invalidEmail'],
    ['depositAmount', '100.01', 'depositTooLarge'],
  ])('%s "%s" is refused', (field, text, message) => {
    expect(getJobIssues({ [field]: text })).toEqual({ [field]: message });
  });
});

test('a yen deposit has no decimals', () => {
  const issues = getIssues(createDepositSchema('.', '930', 'JPY'), { depositAmount: '10.5' });
  expect(issues).toEqual({ depositAmount: 'noDecimals' });
});

test('a profile is unchanged after reopening its form', () => {
  const profile = buildProfile({ addressLines: ['1 First Street', 'Dayton'], defaultTaxRate: '8.875', language: 'fr' });
  expect(createProfileSchema(',').parse(toProfileFormValues(profile, ','))).toEqual(profile);
});

test('a profile stores a Japanese registration number in its standard form', () => {
  const values = toProfileFormValues(buildProfile({ taxNumber: 'ｔ１-2345-6789-0123' }), '.');
  expect(createProfileSchema('.').parse(values).taxNumber).toBe('T1234567890123');
});

test.each(['0', '1.5', '', '1000000000'])('the next number "%s" is refused', (nextNumber) => {
  const values = { estimate: { prefix: '', nextNumber: '１２' }, invoice: { prefix: 'INV-', nextNumber } };
  expect(Object.keys(getIssues(numberingSchema, values))).toEqual(['invoice.nextNumber']);
});

test.each([
  ['paymentTermsDays', '91', 'integerRange|{"min":0,"max":90}'],
  ['issueDate', '2027-02-29', 'invalidDate'],
])('the invoice field %s refuses "%s"', (field, text, message) => {
  const values = { issueDate: '2027-03-05', supplyDate: '2027-03-05', paymentTermsDays: '0', [field]: text };
  expect(getIssues(invoiceDatesSchema, values)).toEqual({ [field]: message });
});

test('a paid date in the future is refused', () => {
  expect(getIssues(createPaidDateSchema('2027-03-05'), { paidDate: '2027-03-06' })).toEqual({ paidDate: 'futureDate' });
});

test('a sign-in address loses its case, width and surrounding spaces', () => {
  expect(signInEmailSchema.parse({ email: ' Office＠Example.com ' })).toEqual({ email: 'office@example.com' });
});

test.each([
  ['', 'required'],
  ['office', 'invalidEmail'],
])('the sign-in address "%s" is refused', (email, message) => {
  expect(getIssues(signInEmailSchema, { email })).toEqual({ email: message });
});
