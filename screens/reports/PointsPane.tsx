import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { type Statement, STATEMENT_FIGURES } from '../../domain/reports/reports';
import { usePointsReport } from '../../hooks/reports/useReports';
import { FigureCard, Headline, type Line, Lines } from './FigureCards';
import type { PaneProps } from './paneProps';

/** A mall whose rewards took more points than it gave closes below zero. */
const withSign = (value: number, write: (size: number) => string) => `${value < 0 ? '−' : ''}${write(Math.abs(value))}`;

export function PointsPane({ header, filter }: PaneProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const report = usePointsReport(filter);
  const linesOf = (statement: Statement) =>
    STATEMENT_FIGURES.map((name): Line => [t(`reports.figures.${name}`), withSign(statement[name], format.count)]);
  const cardOf = (key: string, title: string, statement: Statement) => (
    <FigureCard key={key} title={title} figure={withSign(statement.valueIdr, formatRupiah)} lines={linesOf(statement)} />
  );

  return (
    <Screen header={header} resource={report}>
      <ResourceView resource={report}>
        {({ months, malls, expiring, pointValueIdr, ...total }) => (
          <>
            <Headline
              title={t('reports.points.outstanding')}
              figure={withSign(total.closing, format.count)}
              note={t('reports.points.worth', { amount: withSign(total.valueIdr, formatRupiah), rate: formatRupiah(pointValueIdr) })}
            >
              <Divider />
              <Lines lines={linesOf(total)} />
            </Headline>
            {malls.length > 1 && <SectionHeader title={t('reports.sections.malls')} />}
            {malls.length > 1 && malls.map(mall => cardOf(mall.mallId, mall.mallName, mall))}
            {months.length > 1 && <SectionHeader title={t('reports.sections.months')} />}
            {months.length > 1 && months.map(month => cardOf(month.from, format.month(month.from), month))}
            <SectionHeader title={t('reports.sections.expiring')} />
            <Card>
              <Text variant="small">{t(expiring.length > 0 ? 'reports.points.expiringNote' : 'reports.points.noneExpiring')}</Text>
              <Lines
                lines={expiring.map(({ month, points, valueIdr }) => [
                  format.month(month),
                  `${t('common.points', { count: points })} · ${formatRupiah(valueIdr)}`,
                ])}
              />
            </Card>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
