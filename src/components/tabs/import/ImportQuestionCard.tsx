import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  parseDateParts,
  type DateOrder,
} from '../../../../domain/import/dateText';
import type {ImportQuestion} from '../../../../domain/import/models';
import {NO_TEAM_ANSWER} from '../../../../domain/import/previewSchedule';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {joinDetails} from '../../../i18n/textFormat';
import {colors} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {ChipGroup, ChoiceChip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';

interface ImportQuestionCardProps {
  question: ImportQuestion;
  onAnswer(answer: string): void;
}

/** An open question with its options, or an answered one as a row that opens it again. */
export function ImportQuestionCard({
  question,
  onAnswer,
}: ImportQuestionCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const [isReopened, setIsReopened] = useState(false);
  const {kind, answer, example = ''} = question;
  const options =
    kind === 'teamName'
      ? [...question.options, NO_TEAM_ANSWER]
      : question.options;
  const questionText = t(`fileImport.questions.${kind}`, {example});

  function formatDateOrder(order: DateOrder) {
    const parts = parseDateParts(example, order);
    return joinDetails(
      t(`fileImport.questions.${order}`),
      parts &&
        formatDate(
          Date.UTC(parts.year ?? 2000, parts.month - 1, parts.day),
          'shortDate',
          'UTC',
        ),
    );
  }

  function formatOption(option: string) {
    return kind === 'dateOrder'
      ? formatDateOrder(option as DateOrder)
      : option || t('fileImport.questions.noTeam');
  }

  if (answer !== null && !isReopened) {
    return (
      <Card>
        <ListRow
          title={formatOption(answer)}
          subtitle={t(`fileImport.questions.answered.${kind}`)}
          trailing={
            <Typography variant="bodyStrong" color="textLink">
              {t('fileImport.questions.change')}
            </Typography>
          }
          onPress={() => setIsReopened(true)}
        />
      </Card>
    );
  }
  return (
    <Card isPadded style={answer === null && styles.openQuestion}>
      <Typography role="heading" variant="heading">
        {questionText}
      </Typography>
      <ChipGroup>
        {options.map(option => (
          <ChoiceChip
            key={option}
            label={formatOption(option)}
            isSelected={option === answer}
            onPress={() => {
              setIsReopened(false);
              onAnswer(option);
            }}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  openQuestion: {borderWidth: 1, borderColor: colors.warning},
});
