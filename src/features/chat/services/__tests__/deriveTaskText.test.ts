import { buildAttachment, buildMessage } from '../../../../testing/builders';
import { deriveTaskText } from '../deriveTaskText';

const deriveFrom = (overrides, title) =>
  deriveTaskText(buildMessage(overrides), () => 'Ana', title);

describe('deriveTaskText', () => {
  it('leaves the description empty when the title holds the whole text', () => {
    expect(deriveFrom({ text: 'Fix the logo' })).toEqual({
      title: 'Fix the logo',
      description: '',
    });
  });

  it('keeps a text of several lines as the description', () => {
    const text = 'Fix the logo\nIt is blurry';

    expect(deriveFrom({ text })).toEqual({ title: 'Fix the logo', description: text });
  });

  it('keeps the text as the description under a custom title', () => {
    expect(deriveFrom({ text: 'It is blurry' }, 'Fix the logo').description).toBe('It is blurry');
  });

  it('truncates the title to 200 code points', () => {
    expect(deriveFrom({ text: '🎉'.repeat(201) }).title).toBe(`${'🎉'.repeat(199)}…`);
  });

  it('names the task after the first file of a message without text', () => {
    const attachments = [buildAttachment({ name: 'Brief.pdf' })];

    expect(deriveFrom({ text: '', attachments }).title).toBe('Brief.pdf');
  });
});
