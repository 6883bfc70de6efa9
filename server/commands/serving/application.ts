import { demoFeature } from '../../demo/sampleReceipt';
import { callerOf } from '../../features/auth/sessions';
import { FEATURES } from '../../features/features';
import type { Application } from '../../platform/host/Feature';

export const APPLICATION: Application = { features: [...FEATURES, demoFeature], identify: callerOf };
