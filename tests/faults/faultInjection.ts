import { createJobContext } from '@/lib/documents/context';
import { openLibrary } from '@/lib/documents/openLibrary';
import { AppError } from '@/lib/model/errors';
import type { Services } from '@/lib/services/services';

export const FAULTS = ['failure', 'full disk', 'cancel', 'killed process'] as const;
export type Fault = (typeof FAULTS)[number];

/** The service calls that can fail. Each call is one step of a job. */
const WRITING_METHODS = [
  'createDirectory',
  'writeFile',
  'copyFile',
  'moveFile',
  'copyExternalFile',
  'openWriter',
  'writeBytes',
  'renderPage',
  'encrypt',
  'decryptFile',
  'save',
  'run',
  'execute',
];
const READING_METHODS = [
  'open',
  'openReader',
  'readFile',
  'getPageSize',
  'extractPageText',
  'extractPageCharacters',
  'decodeImage',
  'createSession',
  'query',
  'saveFile',
  'saveFiles',
  'shareFiles',
];
/** Only these look at the abort signal, so a cancel during another call takes effect at one of them. */
const CANCELLABLE_METHODS = ['yieldToEventLoop', 'encrypt', 'decryptFile'];
/** Their results have methods that are steps too. */
const FACTORY_METHODS = ['openWriter', 'openDatabase', 'decodeImage'];
const INTERCEPTED_SERVICES = [
  'fileStore',
  'pdfEngine',
  'imageCodec',
  'inferenceRuntime',
  'exportTarget',
];

function isStep(fault: Fault, methodName: string) {
  if (fault === 'cancel') return CANCELLABLE_METHODS.includes(methodName);
  // A disk that fills up, or a process that dies, between two writes leaves the same files.
  if (WRITING_METHODS.includes(methodName)) return true;
  if (fault === 'killed process') return methodName.startsWith('deletePath');
  return fault === 'failure' && READING_METHODS.includes(methodName);
}

function interceptMethods(target, beforeCall) {
  const entries = Object.entries(target).map(([name, member]) => {
    if (INTERCEPTED_SERVICES.includes(name)) return [name, interceptMethods(member, beforeCall)];
    if (typeof member !== 'function') return [name, member];
    const wrapResult = (result) =>
      FACTORY_METHODS.includes(name) ? interceptMethods(result, beforeCall) : result;
    return [
      name,
      (...args) => {
        beforeCall(name);
        const result = member.apply(target, args);
        return typeof result?.then === 'function' ? result.then(wrapResult) : wrapResult(result);
      },
    ];
  });
  return Object.fromEntries(entries);
}

/**
 * Opens the library on services that suffer `fault` at step `faultIndex` of the job. A failure hits
 * one call. A full disk refuses every later write, and a killed process makes no further change.
 */
export async function createFaultyContext(services: Services, fault: Fault, faultIndex: number) {
  const abortController = new AbortController();
  let isArmed = false;
  let stepCount = 0;

  const faultyServices = interceptMethods(services, (methodName) => {
    if (!isArmed || !isStep(fault, methodName)) return;
    const stepIndex = stepCount++;
    if (stepIndex < faultIndex) return;
    if (fault === 'cancel') abortController.abort();
    if (fault === 'full disk') throw new AppError('LowStorage', `Injected into ${methodName}`);
    if (fault === 'killed process' || (fault === 'failure' && stepIndex === faultIndex)) {
      throw new Error(`Injected into ${methodName}`);
    }
  });

  return {
    context: createJobContext(await openLibrary(faultyServices), {
      signal: abortController.signal,
    }),
    armFault: () => {
      isArmed = true;
    },
    hasInjectedFault: () => stepCount > faultIndex,
  };
}
