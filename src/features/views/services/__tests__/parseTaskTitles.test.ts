import { parseTaskTitles } from '../parseTaskTitles';

it.each([
  ' Book venue \r\n\r\nOrder flyers\r\n',
  '- Book venue\n- Order flyers\n- ',
  '•\tBook venue\n•\tOrder flyers',
  '9. Book venue\n10) Order flyers',
  '- [ ] Book venue\n[] Order flyers',
  'Book\tvenue\nOrder\tflyers',
])('finds both titles in %j', (text) => {
  expect(parseTaskTitles(text)).toEqual(['Book venue', 'Order flyers']);
});

it('keeps a leading number that is not a list marker', () => {
  expect(parseTaskTitles('2.0 release\n-5% discount')).toEqual(['2.0 release', '-5% discount']);
});

it('keeps the marker of a single line', () => {
  expect(parseTaskTitles('1. Mai planen')).toEqual(['1. Mai planen']);
});
