def get_refusal(response):
    return response.status_code, response.json()["code"]
