import type { ReactElement } from 'react';

import { BarChartBlock } from './blocks/BarChartBlock';
import { ComparisonBlock } from './blocks/ComparisonBlock';
import { DrawingBlock } from './blocks/DrawingBlock';
import { KeyPointsBlock } from './blocks/KeyPointsBlock';
import { RegionDiagramBlock } from './blocks/RegionDiagramBlock';
import { StepsBlock } from './blocks/StepsBlock';
import { TableBlock } from './blocks/TableBlock';
import { TimelineBlock } from './blocks/TimelineBlock';
import type { Block } from '../../utils/content/block';
import type { Lesson } from '../../utils/content/lesson';
import type { Language } from '../../utils/language';
import { MarkedText } from '../markedText/MarkedText';
import { SectionHeader } from '../primitives/SectionHeader';
import { useTranslation } from '../translation';

type LessonBlockProps = { block: Block; lesson: Lesson; language: Language };

export function LessonBlock({ block, lesson, language }: LessonBlockProps): ReactElement {
  const { t } = useTranslation();
  switch (block.type) {
    case 'paragraph':
      return <MarkedText markup={block.text[language]} />;
    case 'table':
      return <TableBlock block={block} language={language} />;
    case 'barChart':
      return <BarChartBlock block={block} language={language} />;
    case 'steps':
      return <StepsBlock block={block} language={language} />;
    case 'timeline':
      return <TimelineBlock block={block} language={language} />;
    case 'regionDiagram':
      return <RegionDiagramBlock block={block} language={language} lesson={lesson} />;
    case 'drawing':
      return <DrawingBlock block={block} language={language} chapterId={lesson.topic.chapterId} />;
    case 'comparison':
      return <ComparisonBlock block={block} language={language} />;
    case 'keyPoints':
      return (
        <>
          <SectionHeader title={t('lesson.keyPoints')} />
          <KeyPointsBlock block={block} language={language} />
        </>
      );
  }
}
