import { FeedbackScreen } from '../Screens/Account/FeedbackScreen';
import { MoreScreen } from '../Screens/Account/MoreScreen';
import { PickerScreen } from '../Screens/Account/PickerScreen';
import { AssistantScreen } from '../Screens/Assistant/AssistantScreen';
import { BenefitDetailScreen } from '../Screens/Benefits/BenefitDetailScreen';
import { BenefitsScreen } from '../Screens/Benefits/BenefitsScreen';
import { RedemptionsScreen } from '../Screens/Benefits/RedemptionsScreen';
import { BillDetailScreen } from '../Screens/Bills/BillDetailScreen';
import { BillsScreen } from '../Screens/Bills/BillsScreen';
import { HomeScreen } from '../Screens/Home/HomeScreen';
import { LineDetailScreen } from '../Screens/Lines/LineDetailScreen';
import { LinesScreen } from '../Screens/Lines/LinesScreen';
import { RenameLineScreen } from '../Screens/Lines/RenameLineScreen';
import { SimSwapScreen } from '../Screens/Lines/SimSwapScreen';
import { PackagesScreen } from '../Screens/Packages/PackagesScreen';
import { NewTicketScreen } from '../Screens/Support/NewTicketScreen';
import { SupportScreen } from '../Screens/Support/SupportScreen';
import { TicketDetailScreen } from '../Screens/Support/TicketDetailScreen';
import { LineUsageScreen } from '../Screens/Usage/LineUsageScreen';
import { UsageOverviewScreen } from '../Screens/Usage/UsageOverviewScreen';

export const SCREEN_COMPONENTS = {
  Assistant: AssistantScreen,
  BenefitDetail: BenefitDetailScreen,
  Benefits: BenefitsScreen,
  BillDetail: BillDetailScreen,
  Bills: BillsScreen,
  Feedback: FeedbackScreen,
  Home: HomeScreen,
  LineDetail: LineDetailScreen,
  Lines: LinesScreen,
  LineUsage: LineUsageScreen,
  More: MoreScreen,
  NewTicket: NewTicketScreen,
  Packages: PackagesScreen,
  Picker: PickerScreen,
  Redemptions: RedemptionsScreen,
  RenameLine: RenameLineScreen,
  SimSwap: SimSwapScreen,
  Support: SupportScreen,
  TicketDetail: TicketDetailScreen,
  UsageOverview: UsageOverviewScreen,
};
