import { amountTextSchema } from '../../../domain/amountParsing';
import { getRefusalMessage } from '../../../domain/refusals';
import type { AuctionFormat } from '../../../domain/schemas/lot';
import { teamSettingsSchema, type Team } from '../../../domain/schemas/team';
import { findRepeatedName, getRepeatedNameMessage } from '../../../domain/teamNames';
import { validateTeam } from '../../../domain/teams';
import { allowEmptyText, integerTextSchema } from '../Input/fieldSchemas';

export const SQUAD_SIZE_LABELS: Record<AuctionFormat, string> = {
  player: 'Squad size',
  team: 'Teams per bidder',
  number: 'Numbers per team',
};

const FIELD_BY_REFUSAL = {
  'budget below spent': 'budget',
  'max squad below squad count': 'maxSquad',
  'min squad above max squad': 'minSquad',
};

const { budget, maxSquad, minSquad } = teamSettingsSchema.shape;

const teamFormSchema = teamSettingsSchema.extend({
  budget: amountTextSchema.pipe(budget),
  maxSquad: integerTextSchema.pipe(maxSquad),
  minSquad: allowEmptyText(integerTextSchema).pipe(minSquad),
});

export function createTeamFormSchema(team: Team, allTeams: readonly Team[]) {
  const otherNames = allTeams.filter(({ id }) => id !== team.id).map(({ name }) => name);
  return teamFormSchema.superRefine((settings, context) => {
    // Two bidders of one name get placeholder teams of one name, which must stay editable.
    if (settings.name !== team.name && findRepeatedName([settings.name], otherNames)) {
      context.addIssue({
        code: 'custom',
        path: ['name'],
        message: getRepeatedNameMessage(settings.name),
      });
    }
    const result = validateTeam({ ...team, ...settings });
    if (!result.ok) {
      const path = [FIELD_BY_REFUSAL[result.reason]];
      context.addIssue({ code: 'custom', path, message: getRefusalMessage(result.reason) });
    }
  });
}
