import { useState, type ComponentType, type ReactNode } from 'react';
import { Heading } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/layout';
import { TabScreen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { createOptions } from '../../utils/collections';
import { useCurrentSeason } from '../../utils/useCurrentSeason';
import { LinkList } from '../links/LinkList';
import type { BoardSectionProps } from './boardSection';
import { DeliveryList } from './DeliveryList';
import { LotList } from './LotList';
import { TargetList } from './TargetList';

const SECTION_LABELS = {
  members: 'Members',
  targets: 'Targets',
  lots: 'Lots',
  deliveries: 'Deliveries',
};
type SectionName = keyof typeof SECTION_LABELS;

const SECTIONS: Record<SectionName, ComponentType<BoardSectionProps>> = {
  members: LinkList,
  targets: TargetList,
  lots: LotList,
  deliveries: DeliveryList,
};

export function BoardScreen(): ReactNode {
  const [sectionName, setSectionName] = useState<SectionName>('members');
  const [seasonOffset, setSeasonOffset] = useState(0);
  const season = useCurrentSeason().harvestYear + seasonOffset;
  const Section = SECTIONS[sectionName];
  const header = (
    <>
      <Segments
        label="Section"
        options={createOptions(SECTION_LABELS)}
        value={sectionName}
        onChange={setSectionName}
      />
      {sectionName !== 'members' && (
        <Row justify="space-between">
          <IconButton
            label="Previous season"
            icon="chevron-back-outline"
            onPress={() => setSeasonOffset(seasonOffset - 1)}
          />
          <Heading>Season {season}</Heading>
          <IconButton
            label="Next season"
            icon="chevron-forward-outline"
            onPress={() => setSeasonOffset(seasonOffset + 1)}
          />
        </Row>
      )}
    </>
  );
  return (
    <TabScreen title="Board">
      <Section season={season} header={header} />
    </TabScreen>
  );
}
