export { createDemoPlc } from './demo';
export type { Fault } from './fault';
export {
	StandInModule,
	type ModuleOptions,
	type OtherClient,
	type Routing,
	type SeenRequest,
} from './module';
export { StandInNetwork } from './network';
export { StandInPlc } from './plc';
export { standInTransport } from './transport';
