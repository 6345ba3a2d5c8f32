import type { ComponentType } from 'react';

import type { GroundingPracticeId } from '@/data/groundingPractices';

import { ArmchairIllustration } from './ArmchairIllustration';
import { BalloonIllustration } from './BalloonIllustration';
import { BirdIllustration } from './BirdIllustration';
import { BootIllustration } from './BootIllustration';
import { FlowersIllustration } from './FlowersIllustration';
import { FootprintsIllustration } from './FootprintsIllustration';
import { HouseIllustration } from './HouseIllustration';
import { InkIllustration } from './InkIllustration';
import { LemonadeIllustration } from './LemonadeIllustration';
import { MagnifierIllustration } from './MagnifierIllustration';
import { MugIllustration } from './MugIllustration';
import { RainbowIllustration } from './RainbowIllustration';
import { ShirtIllustration } from './ShirtIllustration';
import { SocksIllustration } from './SocksIllustration';
import { StonesIllustration } from './StonesIllustration';
import { TeapotIllustration } from './TeapotIllustration';
import { TreeIllustration } from './TreeIllustration';
import { WindowIllustration } from './WindowIllustration';

/** One for each step, in order, then one for the closing card. */
export const CARD_ILLUSTRATIONS: Record<GroundingPracticeId, readonly ComponentType[]> = {
  senses: [
    WindowIllustration,
    MugIllustration,
    BirdIllustration,
    FlowersIllustration,
    LemonadeIllustration,
    HouseIllustration,
  ],
  feet: [
    SocksIllustration,
    FootprintsIllustration,
    BootIllustration,
    ArmchairIllustration,
    TreeIllustration,
    StonesIllustration,
  ],
  blues: [
    TeapotIllustration,
    BalloonIllustration,
    ShirtIllustration,
    InkIllustration,
    MagnifierIllustration,
    RainbowIllustration,
  ],
};
