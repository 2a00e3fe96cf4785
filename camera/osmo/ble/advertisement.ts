import {CAMERA_MODELS, type CameraModel} from '../../types';
import {readUint16} from '../duml/fields';
import {MODEL_PROFILES, type ModelProfile} from '../models';

const DJI_COMPANY_IDS = [0x08aa, 0xe5c0];
/** A rebranded camera with the same model ids but other ports. */
const XTRA_COMPANY_ID = 0xf7aa;
const COMPANY_ID_LENGTH = 2;

// Offsets count from the end of the company id.
const MODEL_ID_OFFSET = 0;
const FORMAT_OFFSET = 5;
const NEW_FORMAT_BIT = 0x04;
const PRODUCT_TYPE_OFFSET = 10;

function findModel(
  isMatch: (profile: ModelProfile) => boolean,
): CameraModel | null {
  return CAMERA_MODELS.find(model => isMatch(MODEL_PROFILES[model])) ?? null;
}

function readProductType(payload: Uint8Array): number | null {
  return payload.length >= PRODUCT_TYPE_OFFSET + 2 &&
    payload[FORMAT_OFFSET] & NEW_FORMAT_BIT
    ? readUint16(payload, PRODUCT_TYPE_OFFSET)
    : null;
}

/** Returns null for a device that is not a supported camera. Owners rename cameras, so `name` decides last. */
export function identifyModel(
  name: string | null,
  manufacturerData: Uint8Array | null,
): CameraModel | null {
  const companyId = manufacturerData ? readUint16(manufacturerData, 0) : 0;
  if (companyId === XTRA_COMPANY_ID) {
    return null;
  }
  if (manufacturerData && DJI_COMPANY_IDS.includes(companyId)) {
    const payload = manufacturerData.subarray(COMPANY_ID_LENGTH);
    const productType = readProductType(payload);
    const model = findModel(profile => profile.productType === productType);
    const modelId = payload[MODEL_ID_OFFSET];
    if (model || modelId) {
      return model ?? findModel(profile => profile.modelId === modelId);
    }
  }
  const normalizedName = (name ?? '').toLowerCase().replace(/\s/g, '');
  return findModel(profile => profile.namePattern.test(normalizedName));
}
