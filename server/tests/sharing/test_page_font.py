import re


async def test_page_font_url_serves_a_woff2_file(anonymous_client):
    page = await anonymous_client.get("/legal/terms")
    [font_url] = re.findall(r'src: url\("(.+?)"\)', page.text)

    response = await anonymous_client.get(font_url)

    assert response.content.startswith(b"wOF2")
