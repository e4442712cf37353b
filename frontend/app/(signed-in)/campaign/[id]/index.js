export { CampaignScreen as default } from "../../../../src/components/campaigns/CampaignScreen.js";
