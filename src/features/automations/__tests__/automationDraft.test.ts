import { buildField, buildProject, PROJECT_ID, STATUSES } from '../../../testing/builders';
import { NEW_AUTOMATION_DRAFT, parseAutomationDraft } from '../services/automationDraft';
import { buildAutomationProperties, listOperators } from '../services/automationProperties';
import { buildSentenceParts } from '../services/sentenceParts';

const properties = buildAutomationProperties(PROJECT_ID, STATUSES, [
  buildField({ id: 'estimate' }),
  buildField({ id: 'approved', name: 'Approved', type: 'checkbox' }),
]);

function describeDraft(clauses) {
  return buildSentenceParts(
    { ...NEW_AUTOMATION_DRAFT, ...clauses },
    {
      project: buildProject(),
      properties,
      getMember: () => ({ displayName: 'Jonas Lind' }),
      deletedNames: { client: 'Client', review: 'Review' },
    },
  );
}

function parseDraft(clauses) {
  return parseAutomationDraft({ ...NEW_AUTOMATION_DRAFT, ...clauses }, properties);
}

describe('buildSentenceParts', () => {
  it('puts emphasized text at odd indexes', () => {
    const parts = describeDraft({ trigger: { type: 'status_changed', value: 'done' } });
    expect(parts).toEqual(['When status changes to ', 'Done', ', assign to ', 'the creator', '']);
  });

  it.each([
    ['due_date_passed', null, null, 'When the due date passes,'],
    ['field_changed', 'estimate', null, 'When Estimate changes,'],
    ['field_changed', 'estimate', 0, 'When Estimate changes to 0,'],
    ['field_changed', 'approved', false, 'When Approved is unticked,'],
    ['field_changed', 'assigneeIds', 'jonas', 'When Jonas Lind is assigned,'],
  ])('describes the trigger %s %s %s', (type, fieldId, value, expectedText) => {
    expect(describeDraft({ trigger: { type, fieldId, value } }).join('')).toContain(expectedText);
  });

  it.each([
    ['estimate', 'gt', 8, 'if Estimate is more than 8,'],
    ['priority', 'eq', 'high', 'if priority is High,'],
    ['dueDate', 'lt', '2020-03-12', 'if the due date is before 12 Mar 2020,'],
    ['assigneeIds', 'empty', null, 'if the assignees are empty,'],
  ])('describes the condition %s %s %s', (fieldId, op, value, expectedText) => {
    expect(describeDraft({ condition: { fieldId, op, value } }).join('')).toContain(expectedText);
  });

  it.each([
    ['post_to_chat', null, 'Hello', 'post to Launch chat'],
    ['set_field', 'client', 'Harbour Café', 'set Client to Harbour Café'],
    ['set_status', null, 'review', 'move to Review'],
    ['set_field', 'title', '<b>$t(save)</b>', 'set the title to <b>$t(save)</b>'],
  ])('describes the action %s %s %s', (type, fieldId, value, expectedText) => {
    expect(describeDraft({ action: { type, fieldId, value } }).join('')).toContain(expectedText);
  });
});

describe('parseAutomationDraft', () => {
  it('converts a typed number', () => {
    const { definition } = parseDraft({
      condition: { fieldId: 'estimate', op: 'gt', value: ' 2,5' },
    });
    expect(definition.condition.value).toBe(2.5);
  });

  it('accepts an unchecked checkbox as a value', () => {
    const action = { type: 'set_field', fieldId: 'approved', value: false };
    expect(parseDraft({ action }).definition.action).toEqual(action);
  });

  it.each([
    ['trigger', { type: 'field_changed', fieldId: null, value: null }, /Choose a field/],
    ['condition', { fieldId: 'estimate', op: 'eq', value: 'abc' }, /Enter a number/],
    ['condition', { fieldId: 'priority', op: 'eq', value: null }, /needs a value/],
    ['action', { type: 'set_status', fieldId: null, value: 'review' }, /was deleted/],
    ['action', { type: 'post_to_chat', fieldId: null, value: ' ' }, /can’t be empty/],
  ])('reports the invalid %s %j', (clauseName, clause, expectedError) => {
    const { definition, errors } = parseDraft({ [clauseName]: clause });
    expect(definition).toBeUndefined();
    expect(errors[clauseName]).toMatch(expectedError);
  });
});

describe('listOperators', () => {
  it('offers "more than" only for ordered properties', () => {
    const orderedProperties = properties.filter((item) => listOperators(item).includes('gt'));
    expect(orderedProperties.map(({ id }) => id)).toEqual(['dueDate', 'priority', 'estimate']);
  });
});
