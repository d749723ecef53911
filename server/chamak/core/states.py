"""India's states and union territories, and the default state of a pincode."""

from enum import StrEnum


class State(StrEnum):
    ANDAMAN_AND_NICOBAR = "Andaman and Nicobar Islands"
    ANDHRA_PRADESH = "Andhra Pradesh"
    ARUNACHAL_PRADESH = "Arunachal Pradesh"
    ASSAM = "Assam"
    BIHAR = "Bihar"
    CHANDIGARH = "Chandigarh"
    CHHATTISGARH = "Chhattisgarh"
    DADRA_DAMAN_AND_DIU = "Dadra and Nagar Haveli and Daman and Diu"
    DELHI = "Delhi"
    GOA = "Goa"
    GUJARAT = "Gujarat"
    HARYANA = "Haryana"
    HIMACHAL_PRADESH = "Himachal Pradesh"
    JAMMU_AND_KASHMIR = "Jammu and Kashmir"
    JHARKHAND = "Jharkhand"
    KARNATAKA = "Karnataka"
    KERALA = "Kerala"
    LADAKH = "Ladakh"
    LAKSHADWEEP = "Lakshadweep"
    MADHYA_PRADESH = "Madhya Pradesh"
    MAHARASHTRA = "Maharashtra"
    MANIPUR = "Manipur"
    MEGHALAYA = "Meghalaya"
    MIZORAM = "Mizoram"
    NAGALAND = "Nagaland"
    ODISHA = "Odisha"
    PUDUCHERRY = "Puducherry"
    PUNJAB = "Punjab"
    RAJASTHAN = "Rajasthan"
    SIKKIM = "Sikkim"
    TAMIL_NADU = "Tamil Nadu"
    TELANGANA = "Telangana"
    TRIPURA = "Tripura"
    UTTAR_PRADESH = "Uttar Pradesh"
    UTTARAKHAND = "Uttarakhand"
    WEST_BENGAL = "West Bengal"


# Postal districts cross some state borders, so the result is a default that the customer can edit.
PINCODE_PREFIXES = {
    State.ANDAMAN_AND_NICOBAR: "744",
    State.ANDHRA_PRADESH: "51 52 53",
    State.ARUNACHAL_PRADESH: "790 791 792",
    State.ASSAM: "78",
    State.BIHAR: "80 81 82 84 85",
    State.CHANDIGARH: "160",
    State.CHHATTISGARH: "49",
    State.DADRA_DAMAN_AND_DIU: "39621 39622 39623 362520",
    State.DELHI: "11",
    State.GOA: "403",
    State.GUJARAT: "36 37 38 39",
    State.HARYANA: "12 13",
    State.HIMACHAL_PRADESH: "17",
    State.JAMMU_AND_KASHMIR: "18 19",
    State.JHARKHAND: "814 815 816 822 825 826 827 828 829 83",
    State.KARNATAKA: "56 57 58 59",
    State.KERALA: "67 68 69",
    State.LADAKH: "194",
    State.LAKSHADWEEP: "68255",
    State.MADHYA_PRADESH: "45 46 47 48",
    State.MAHARASHTRA: "40 41 42 43 44",
    State.MANIPUR: "795",
    State.MEGHALAYA: "793 794",
    State.MIZORAM: "796",
    State.NAGALAND: "797 798",
    State.ODISHA: "75 76 77",
    State.PUDUCHERRY: "6050 6096",
    State.PUNJAB: "14 15 16",
    State.RAJASTHAN: "30 31 32 33 34",
    State.SIKKIM: "737",
    State.TAMIL_NADU: "60 61 62 63 64",
    State.TELANGANA: "50",
    State.TRIPURA: "799",
    State.UTTAR_PRADESH: "20 21 22 23 24 25 26 27 28 2467",
    State.UTTARAKHAND: "2447 246 2476 248 249 2625 263",
    State.WEST_BENGAL: "70 71 72 73 74",
}
STATE_BY_PREFIX = {
    prefix: state for state, prefixes in PINCODE_PREFIXES.items() for prefix in prefixes.split()
}


def find_pincode_state(pincode: str) -> State | None:
    """Return the state of the longest known prefix of `pincode`."""
    for length in range(len(pincode), 1, -1):
        if state := STATE_BY_PREFIX.get(pincode[:length]):
            return state
    return None
