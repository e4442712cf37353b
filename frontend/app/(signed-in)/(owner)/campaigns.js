export { CampaignsScreen as default } from "../../../src/components/campaigns/CampaignsScreen.js";
